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

.map .maplibregl-marker {
  display: flex;
  width: max-content;
}
