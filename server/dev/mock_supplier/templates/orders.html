{% extends "layout.html" %}
{% block content %}
{% for order in orders %}
<article aria-label="{{ order.po_number }}">
  <h2>{{ order.po_number }} · ${{ order.total }}</h2>
  {% for line in order.lines %}
  <p>{{ line.qty }} {{ line.unit_code }} · {{ line.description }}</p>
  {% endfor %}
  <form method="post" class="actions">
    <button formaction="/orders/{{ order.po_number }}/confirmation">Confirm</button>
    <button formaction="/orders/{{ order.po_number }}/backorder">Backorder</button>
    <button formaction="/orders/{{ order.po_number }}/ship-notice" class="primary">Ship</button>
  </form>
  {% for entry in order.history %}
  <p>{{ entry }}</p>
  {% endfor %}
</article>
{% else %}
<p class="notice">No orders yet. Approve a Northfield Supply order in Partrun, then reload this page.</p>
{% endfor %}
{% endblock %}
