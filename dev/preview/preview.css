/* The web router removes a covered screen from the layout, so its list loses the scroll position. Android keeps both. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  opacity: 0;
}

/* expo-image tints with an SVG filter, whose default color space bands a dark glow. Android tints in sRGB. */
filter {
  color-interpolation-filters: sRGB;
}
