{% extends "page.html" %}
{% block content %}
<script type="application/json" id="signal">{{ signal | tojson }}</script>
<script nonce="{{ nonce }}">
  // The signal contains no cart data or credential, so any parent origin may receive it.
  const message = document.getElementById('signal').textContent;
  window.addEventListener('load', () => {
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
    if (window.parent !== window) window.parent.postMessage(message, '*');
  });
</script>
{% endblock %}
