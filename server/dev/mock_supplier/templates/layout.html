<!doctype html>
<html lang="en" style="--brand: {{ shop.color }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ shop.name }}</title>
    <link rel="icon" href="/drawings/nut.svg" />
    <link rel="stylesheet" href="/static/shop.css" />
  </head>
  <body>
    <header>
      <h1>{{ shop.name }}</h1>
      <p>{{ shop.tagline }}</p>
      {% block header %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
