@tailwind base;
@tailwind components;
@tailwind utilities;

/* In this layer, so that a utility class given to a text overrides its defaults. */
@layer components {
  .type-title {
    @apply font-display text-3xl text-white;
  }
  .type-heading {
    @apply text-base font-semibold text-white;
  }
  .type-body {
    @apply text-base text-white;
  }
  .type-caption {
    @apply text-sm text-caption;
  }
}
