.map,
.map > .maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map-attribution {
  position: absolute;
  z-index: 2;
  margin: 4px 12px;
  color: light-dark(#6a6a70, #a1a1a8);
  font-size: 9px;
  text-decoration: none;
}

/* Only the translated child takes presses, not the box that it was translated out of. */
.map .maplibregl-marker {
  pointer-events: none;
}

.map .maplibregl-marker > div {
  display: flex;
  width: max-content;
  pointer-events: auto;
}
