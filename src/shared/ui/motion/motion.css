@media (prefers-reduced-motion: no-preference) {
  .arc {
    transition: stroke-dashoffset 240ms ease-out;
  }

  .rise {
    animation: rise 240ms ease-out;
  }
}

@keyframes rise {
  from {
    transform: translateY(16px);
  }
}
