{% extends "layout.html" %}
{% block content %}
<form method="post" action="{{ return_url }}">
  {% for name, value in fields.items() %}
  <input type="hidden" name="{{ name }}" value="{{ value }}" />
  {% endfor %}
  <p class="notice">Sending your cart to Partrun…</p>
</form>
<script>
  document.forms[0].submit();
</script>
{% endblock %}
