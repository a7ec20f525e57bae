<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Partrun</title>
    <style nonce="{{ nonce }}">
      body {
        display: grid;
        place-content: center;
        justify-items: center;
        min-height: 90vh;
        margin: 0 32px;
        background: #f5f6f8;
        color: #18181b;
        font: 17px/1.45 system-ui, sans-serif;
        text-align: center;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #09090b;
          color: #fafafa;
        }
      }
    </style>
  </head>
  <body>
    <svg width="64" height="64" viewBox="0 0 64 64" aria-hidden="true">
      <path d="M32 2l26 15v30L32 62 6 47V17z" fill="{{ '#fdba74' if is_error else '#dbee69' }}" />
      <path
        d="{{ 'M32 20v15m0 9v.1' if is_error else 'M21 23l9 9-9 9m13-18l9 9-9 9' }}"
        fill="none"
        stroke="#18181b"
        stroke-width="5"
        stroke-linecap="round"
        stroke-linejoin="round"
      />
    </svg>
    <p role="status">{{ message }}</p>
    {% block content %}{% endblock %}
  </body>
</html>
