{% extends "page.html" %}
{% block content %}
<form method="post" action="{{ catalog_url }}" accept-charset="utf-8">
  {% for name, value in fields.items() %}
  <input type="hidden" name="{{ name }}" value="{{ value }}" />
  {% endfor %}
</form>
<script nonce="{{ nonce }}">
  // A login parameter named "submit" would shadow the form's own method.
  HTMLFormElement.prototype.submit.call(document.forms[0]);
</script>
{% endblock %}
