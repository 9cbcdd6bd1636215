/* main.ts sets the variables from the app's theme. */
@import 'leaflet/dist/leaflet.css';

@font-face {
  font-family: Lato;
  font-weight: 700;
  src: url('@expo-google-fonts/lato/700Bold/Lato_700Bold.ttf');
}

body {
  margin: 0;
  overflow: hidden;
  user-select: none;
  text-size-adjust: none;
  -webkit-touch-callout: none;
}

#map {
  position: fixed;
  inset: 0;
  background: var(--sea, transparent);
  color: var(--text);
  font:
    700 calc(12px * var(--fontScale)) / 1.3 Lato,
    sans-serif;
  white-space: nowrap;
  outline: none;
}

.town,
.hazard-severity {
  position: absolute;
  transform: translateY(-50%);
  text-shadow:
    1px 1px 1px var(--land),
    -1px 1px 1px var(--land),
    1px -1px 1px var(--land),
    -1px -1px 1px var(--land),
    0 0 3px var(--land);
}

.town {
  left: -3px;
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--townLabel);
}

.town::before {
  content: '';
  width: 4px;
  height: 4px;
  border: 1px solid var(--land);
  border-radius: 50%;
  background: currentColor;
}

.location {
  position: absolute;
  width: 9px;
  height: 9px;
  transform: translate(-50%, -50%);
  border: 2.5px solid var(--onSky);
  border-radius: 50%;
  background: var(--primary);
  box-shadow: 0 0 0 1px var(--coastline);
}

.location.focused {
  width: 13px;
  height: 13px;
  box-shadow: 0 0 0 5px var(--locationHalo);
}

.location-name,
.callout {
  position: absolute;
  font-size: calc(14px * var(--fontScale));
}

.location-name {
  top: 50%;
  left: calc(50% + 14px);
  max-width: 12em;
  padding: 3px 9px;
  overflow: hidden;
  transform: translateY(-50%);
  border: 1px solid var(--coastline);
  border-radius: 999px;
  background: var(--surface);
  text-overflow: ellipsis;
}

.hazard {
  position: absolute;
  display: grid;
  place-content: center;
  width: 44px;
  height: 44px;
  transform: translate(-50%, -50%);
}

.hazard:active,
.callout:active {
  opacity: 0.6;
}

#map .hazard-symbol {
  z-index: auto;
  width: 36px;
  height: 36px;
  filter: drop-shadow(0 0 1px var(--outline));
}

#map .selected .hazard-symbol {
  width: 48px;
  height: 48px;
}

.hazard-shape {
  stroke: var(--onSky);
  stroke-width: 2;
  stroke-linejoin: round;
}

.hazard-count {
  position: absolute;
  bottom: 28px;
  left: 26px;
  padding: 0 5px;
  border-radius: 999px;
  background: var(--text);
  color: var(--surface);
}

.hazard-severity {
  top: 50%;
  left: 100%;
}

.callout {
  --tipOffset: clamp(18px, var(--screenFraction), 100% - 18px);
  bottom: 8px;
  padding: 8px 12px;
  transform: translateX(calc(-1 * var(--tipOffset)));
  border-radius: 12px;
  background: var(--text);
  color: var(--surface);
}

/* Extends the target to 44 points. */
.callout::before {
  content: '';
  position: absolute;
  inset: -5px;
}

.callout::after {
  content: '';
  position: absolute;
  top: calc(100% - 1px);
  left: calc(var(--tipOffset) - 9px);
  border: 9px solid transparent;
  border-top-color: var(--text);
}
