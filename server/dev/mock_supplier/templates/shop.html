{% extends "layout.html" %}
{% block header %}
<input id="search" type="search" placeholder="Name or part number" aria-label="Search products" />
{% endblock %}
{% block content %}
<form method="post">
  {% for product in shop.products %}
  <article class="product" aria-label="{{ product.name }}" data-price="{{ product.price }}">
    <img src="/drawings/{{ product.drawing }}.svg" alt="" />
    <div>
      <h2>{{ product.name }}</h2>
      <p>{{ product.part_no }} · <span class="lead-time">Arrives in {{ shop.lead_time_days }} days</span></p>
    </div>
    <div class="purchase">
      <p>
        <strong>${{ product.price }}</strong>
        {{ "pack of %d" % product.pack_size if product.pack_size > 1 else "each" }}
      </p>
      <div class="stepper">
        <button type="button" data-step="-1" aria-label="Remove {{ product.name }}">−</button>
        <input type="number" name="{{ product.part_no }}" value="0" min="0" max="9999" inputmode="numeric" aria-label="Quantity of {{ product.name }}" />
        <button type="button" data-step="1" aria-label="Add {{ product.name }}">+</button>
      </div>
    </div>
  </article>
  {% endfor %}
  <p id="no-results" class="notice" hidden>No products match your search.</p>
  <footer>
    <p aria-live="polite"><strong id="total"></strong> <span id="count"></span></p>
    <button class="primary">Check out</button>
  </footer>
</form>
<script src="/static/shop.js"></script>
{% endblock %}
