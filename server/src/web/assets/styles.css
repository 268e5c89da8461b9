@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    /* A focused field and its error scroll clear of the submit bar. */
    scroll-padding-block: 5rem 13rem;
    -webkit-tap-highlight-color: transparent;
  }

  body {
    word-break: keep-all;
    overflow-wrap: anywhere;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-1 outline-primary-dark;
  }
}

@layer components {
  .card {
    @apply rounded-2xl border border-border bg-card p-4;
  }

  .heading {
    @apply text-heading font-bold;
  }

  .button {
    @apply flex min-h-[3.25rem] touch-manipulation items-center justify-center gap-2 rounded-xl px-4 text-center font-bold active:opacity-75;
  }

  .button-primary {
    @apply bg-primary-dark text-card;
  }

  .button-secondary {
    @apply border border-border-strong bg-card;
  }

  .icon {
    flex-shrink: 0;
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }

  /* The first selector works without the script, for siblings of the radio buttons. */
  #pickup:checked ~ .delivery-only,
  [data-fulfilment='pickup'] .delivery-only {
    display: none;
  }

  .badge {
    @apply whitespace-nowrap rounded-md px-1.5 py-0.5 text-caption font-bold;
  }
}
