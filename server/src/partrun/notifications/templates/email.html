{% extends "layout.html" %}
{% from "button.html" import render_button %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
<p style="margin:0">{{ body }}</p>
{% if details %}
<table width="100%" cellpadding="0" cellspacing="0" style="margin-top:20px;font-size:15px">
  {% for label, value in details.items() %}
  <tr>
    <th scope="row" align="left" valign="top" style="padding:10px 16px 10px 0;border-top:1px solid #e4e4e7;color:#62626b;font-weight:400;white-space:nowrap">{{ label }}</th>
    <td align="right" style="padding:10px 0;border-top:1px solid #e4e4e7;font-weight:600">{{ value }}</td>
  </tr>
  {% endfor %}
</table>
{% endif %}
{% if code %}
<p style="margin:20px 0 0;padding:16px;border-radius:16px;background:#f5f6f8;font-family:Menlo,Consolas,monospace;font-size:28px;font-weight:700;letter-spacing:3px;text-align:center">{{ code }}</p>
{% endif %}
{% if action %}
{{ render_button(action.label, action.url) }}
{% endif %}
{% if code_note %}
<p style="margin:20px 0 0;font-size:14px;color:#62626b">{{ code_note }}</p>
{% endif %}
{% endblock %}

{% block footer %}{{ footer }}{% endblock %}
