const products = [...document.querySelectorAll('.product')];
const moneyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

function updateSummary() {
  let itemCount = 0;
  let total = 0;
  for (const product of products) {
    const qty = Number(product.querySelector('input').value);
    product.classList.toggle('selected', qty > 0);
    itemCount += qty;
    total += qty * Number(product.dataset.price);
  }
  document.getElementById('total').textContent = moneyFormat.format(total);
  document.getElementById('count').textContent = itemCount === 1 ? '1 item' : `${itemCount} items`;
}

function filterProducts(event) {
  const words = event.target.value.toLowerCase().split(' ');
  for (const product of products) {
    product.hidden = !words.every((word) => product.textContent.toLowerCase().includes(word));
  }
  document.getElementById('no-results').hidden = products.some((product) => !product.hidden);
}

for (const button of document.querySelectorAll('[data-step]')) {
  button.addEventListener('click', () => {
    button.parentElement.querySelector('input').stepUp(Number(button.dataset.step));
    updateSummary();
  });
}
document.getElementById('search').addEventListener('input', filterProducts);
document.forms[0].addEventListener('input', updateSummary);
window.addEventListener('pageshow', updateSummary);
