{% extends "layout.html" %}
{% from "button.html" import render_button %}

{% block title %}{{ messages.open_app_heading }}{% endblock %}

{% block content %}
<p style="margin:0">{{ messages.open_app_body }}</p>
{{ render_button(messages.open_app_action, app_url) }}
<script>
  const appLink = {{ app_url | tojson }} + location.hash.slice(1);
  document.getElementById('action').href = appLink;
  location.replace(appLink);
</script>
{% endblock %}

{% block footer %}{{ messages.open_app_note }}{% endblock %}
