@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    /* A section or a focused field scrolls clear of the category tabs and the submit bar. */
    scroll-padding-block: 3.25rem 13rem;
    -webkit-tap-highlight-color: transparent;
  }

  body {
    word-break: keep-all;
    overflow-wrap: anywhere;
  }

  [hidden] {
    display: none !important;
  }

  summary {
    @apply cursor-pointer list-none;
  }

  summary::-webkit-details-marker {
    display: none;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-1 outline-primary-dark;
  }
}

@layer components {
  .card {
    @apply rounded-2xl border border-border bg-card p-4;
  }

  .panel {
    @apply bg-card px-4 py-5;
  }

  .panel-title {
    @apply text-title font-extrabold;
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

  .field-label {
    @apply mb-1.5 block text-label font-bold;
  }

  .field {
    @apply block min-h-12 w-full resize-none rounded-xl border border-border-strong bg-card px-3 py-2.5 placeholder:text-placeholder aria-[invalid]:border-danger;
  }

  .icon {
    flex-shrink: 0;
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }

  .icon-line {
    @apply flex gap-1.5 text-label;
  }

  .icon-line > .icon {
    @apply p-px;
  }

  .badge {
    @apply whitespace-nowrap rounded-md px-1.5 py-0.5 text-caption font-bold;
  }

  .thumbnail {
    @apply size-[5.5rem] overflow-hidden rounded-xl bg-background active:opacity-75;
  }

  /* No photo starts to load before deferOffscreenPhotos has run. */
  @media (scripting: enabled) {
    html:not([data-js]) .thumbnail > img {
      display: none;
    }
  }

  /* Without the script, a stepper is only its text field. */
  .stepper {
    @apply relative flex shrink-0 items-center rounded-full bg-card font-bold text-text ring-1 ring-inset ring-border-strong;
  }

  .stepper > :not(button) {
    @apply h-11 w-16 rounded-full bg-[transparent] text-center leading-[2.75rem] placeholder:font-normal placeholder:text-placeholder js:w-6 js:rounded-md;
  }

  .stepper > button {
    @apply relative hidden size-11 touch-manipulation items-center justify-center rounded-full text-primary-dark active:bg-primary-tint aria-disabled:text-border-strong js:flex;
  }

  /* Draws the minus and plus signs, which as SVG would be a fifth of a menu's markup. */
  .stepper > button::before,
  .stepper > button:last-child::after {
    @apply absolute inset-0 m-auto h-0 w-3 rounded-full border border-[currentColor] content-[''];
  }

  .stepper > button:last-child::after {
    @apply h-3 w-0;
  }

  .stepper[data-selected] {
    @apply ring-[1.5px] ring-primary-dark;
  }

  /* An empty stepper shows only its plus button. It keeps its width, so that the text beside it never moves. */
  [data-js] .stepper:not([data-selected]):not(:focus-within) {
    @apply pointer-events-none bg-[transparent] ring-0;
  }

  [data-js] .stepper:not([data-selected]):not(:focus-within) > :not(:last-child) {
    @apply opacity-0;
  }

  [data-js] .stepper:not([data-selected]):not(:focus-within) > :last-child {
    @apply pointer-events-auto bg-card shadow-sm ring-1 ring-inset ring-border-strong;
  }

  /* The page's title already names a menu that is the only list on the page. */
  #ordered-items[hidden] + * .panel:only-child {
    @apply pt-0;
  }

  #ordered-items[hidden] + * .panel:only-child > h2 {
    @apply sr-only;
  }

  #pickup:checked ~ .delivery-only,
  #delivery:checked ~ .pickup-only {
    display: none;
  }
}
