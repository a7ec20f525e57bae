* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  --gutter: max(16px, calc(50vw - 288px));
  background: #eef1f5;
  color: #16202c;
  font:
    16px/1.35 system-ui,
    sans-serif;
}
header {
  padding: 18px var(--gutter) 16px;
  background: var(--brand);
  color: white;
}
h1 {
  font-size: 22px;
}
h2 {
  font-size: 16px;
}
p {
  font-size: 14px;
}
main {
  padding: 14px var(--gutter) 96px;
}
main p {
  color: #566173;
}
strong {
  display: block;
  color: #16202c;
  font-size: 18px;
}
input,
button {
  height: 48px;
  border: 0;
  border-radius: 8px;
  font: inherit;
}
button {
  background: #eef1f5;
  color: var(--brand);
  font-weight: 600;
  touch-action: manipulation;
}
button:active {
  opacity: 0.7;
}
.primary {
  padding: 0 28px;
  background: var(--brand);
  color: white;
}
#search {
  width: 100%;
  margin-top: 14px;
  padding: 0 14px;
}
article {
  display: grid;
  gap: 6px 14px;
  margin-bottom: 10px;
  padding: 12px;
  border: 2px solid white;
  border-radius: 10px;
  background: white;
}
.product {
  grid-template-columns: 64px 1fr;
}
.product img {
  grid-row: span 2;
}
.selected {
  border-color: var(--brand);
}
.lead-time {
  color: #15703a;
}
.purchase,
.stepper,
footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.stepper button {
  width: 44px;
  font-size: 22px;
}
.stepper input {
  width: 42px;
  appearance: textfield;
  text-align: center;
}
.stepper input::-webkit-inner-spin-button {
  display: none;
}
.actions {
  display: grid;
  grid-auto-flow: column;
  gap: 8px;
}
.notice {
  padding: 48px 16px;
  text-align: center;
}
footer {
  position: fixed;
  inset: auto 0 0;
  padding: 12px var(--gutter);
  background: white;
  box-shadow: 0 -2px 12px #16202c1f;
}
@media (max-width: 370px) {
  .product img {
    grid-row: auto;
  }
  .purchase {
    grid-column: span 2;
  }
}
