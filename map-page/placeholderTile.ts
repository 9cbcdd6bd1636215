import {LIGHT_COLORS} from 'theme/colors';

// A middle grey, which shows on both the light and the dark base map. No grey has 4.5:1 on both, so the label has its own fill.
const COLOR = LIGHT_COLORS.outline;

const SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" fill="${COLOR}">
<pattern id="dots" width="16" height="16" patternUnits="userSpaceOnUse"><circle cx="8" cy="8" r="1" opacity="0.6"/></pattern>
<rect width="256" height="256" opacity="0.12"/><rect width="256" height="256" fill="url(#dots)"/>
<rect x="88" y="118" width="80" height="20" rx="10" fill="${LIGHT_COLORS.textSecondary}"/>
<text x="128" y="132" text-anchor="middle" font-family="sans-serif" font-size="12" fill="${LIGHT_COLORS.surface}">Not loaded</text>
</svg>`;

/** Takes the place of a tile that could not be loaded, which would otherwise look like dry weather. */
export const PLACEHOLDER_TILE_URL = `data:image/svg+xml,${encodeURIComponent(SVG)}`;
