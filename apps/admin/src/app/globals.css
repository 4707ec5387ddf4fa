@import 'tailwindcss' source('..');

@theme {
  --font-sans: system-ui, -apple-system, 'Segoe UI', Roboto, 'Noto Sans', sans-serif;

  --color-*: initial;
  --color-surface: #ffffff;
  --color-page: #f9fafb;
  --color-fill: #f2f4f7;
  --color-rule: #e4e7ec;
  --color-outline: #858d9d;
  --color-muted: #5d6679;
  --color-body: #344054;
  --color-strong: #181b1a;
  --color-brand: #2e7d32;
  --color-brand-deep: #00592d;
  --color-brand-tint: #e8f5e8;
  --color-danger: #b42318;
  --color-danger-deep: #912018;
  --color-danger-tint: #fee4e2;
  --color-caution: #93370d;
  --color-caution-tint: #fff4e6;
  --color-info: #2a31d8;
  --color-info-tint: #e0f2fe;
}

@layer base {
  * {
    @apply border-rule;
  }

  html {
    /* Keeps a focused field clear of the sticky top bar and save bar. */
    @apply scroll-pt-24 scroll-pb-32;
  }

  body {
    @apply bg-page text-sm text-body antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-brand;
  }

  button:enabled,
  select {
    @apply cursor-pointer;
  }
}
