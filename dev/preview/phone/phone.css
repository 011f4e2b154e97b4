html,
body,
#app {
  height: 100%;
  overflow: hidden;
  background: #000;
}

#app {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures it. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

:root[data-platform='ios'] {
  --inset-top: 54px;
  --inset-bottom: 34px;
}

:root[data-platform='android'] {
  --inset-top: 36px;
  --inset-bottom: 24px;
}

@media (max-height: 600px) {
  :root[data-platform='ios'] {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  :root[data-platform='android'] {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}
