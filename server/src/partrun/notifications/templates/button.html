{% macro render_button(label, url) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top:24px">
  <tr>
    <td align="center" style="border-radius:16px;background:#dbee69">
      <a id="action" href="{{ url }}" style="display:block;padding:15px 20px;color:#18181b;font-weight:700;text-decoration:none">{{ label }}</a>
    </td>
  </tr>
</table>
{% endmacro %}
