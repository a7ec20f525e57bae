{# Tables and inline styles, because mail clients ignore most other CSS. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ self.title() }}</title>
</head>
<body style="margin:0;background:#f5f6f8">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#f5f6f8">
    <tr>
      <td align="center" style="padding:32px 16px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:16px;line-height:1.5;color:#18181b;word-break:break-word">
          <tr>
            <td style="padding:0 4px 20px;font-size:20px;font-weight:700">
              <span aria-hidden="true" style="display:inline-block;width:32px;margin-right:6px;border-radius:10px;background:#dbee69;line-height:32px;text-align:center">&raquo;</span>
              Partrun
            </td>
          </tr>
          <tr>
            <td style="padding:28px 24px;border:1px solid #e4e4e7;border-radius:18px;background:#ffffff">
              <h1 style="margin:0 0 12px;font-size:24px;line-height:1.25">{% block title %}{% endblock %}</h1>
              {% block content %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td style="padding:20px 4px 0;font-size:13px;color:#62626b">{% block footer %}{% endblock %}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
