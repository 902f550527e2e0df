import { colors, radii, tones } from '../brand';
import { Markup } from './markup';

const toneRules = Object.entries(tones).map(
  ([name, { color, background }]) =>
    `.${name} { color: ${color}; background: ${background}; border: 0 }`,
);

export const styleSheet = new Markup(`<style>
* { box-sizing: border-box; margin: 0 }
body {
  max-width: 720px; margin: auto; padding: 16px 12px 32px; overflow-wrap: break-word;
  font: 16px/1.45 "Source Sans 3", system-ui, sans-serif; color: ${colors.body}; background: ${colors.page};
}
header { display: flex; align-items: center; gap: 12px; padding: 4px }
header svg { flex: none; width: 40px; fill: ${colors.primary} }
header p { flex: 1; min-width: 0; line-height: 1.25 }
header a { padding: 12px 0 }
header strong, a, h1, h2, caption, .total { color: ${colors.primary}; font-weight: 700 }
h1, h2 { font-size: 20px; line-height: 1.25 }
small { display: block; font-size: 14px; color: ${colors.muted} }
section {
  margin-top: 12px; padding: 16px; border-radius: ${radii.card}px;
  border: 1px solid ${colors.cardBorder}; background: ${colors.card};
}
section > * + *, form > * + * { margin-top: 8px }
.verdict h1 { color: inherit }
${toneRules.join('\n')}
.holder { font-size: 22px; line-height: 1.25; font-weight: 700; color: ${colors.strong} }
table { width: 100%; margin: 16px 0; border-collapse: collapse; font-size: 14px }
caption { padding: 6px; text-align: left; background: ${colors.primaryTint} }
caption span { float: right }
th, td { padding: 6px 4px; text-align: right; border-bottom: 1px solid ${colors.cardBorder} }
th { font-size: 12px; color: ${colors.muted} }
tr > :first-child { width: 100%; text-align: left; overflow-wrap: anywhere }
td small { font-size: 12px }
label { display: block; font-weight: 600; color: ${colors.strong} }
input, button { width: 100%; min-height: 48px; padding: 0 12px; font: inherit }
input { border: 1px solid ${colors.fieldBorder}; border-radius: ${radii.field}px; text-transform: uppercase }
button {
  border: 0; border-radius: ${radii.button}px; font-weight: 700; cursor: pointer;
  color: ${colors.onPrimary}; background: ${colors.primary};
}
@media (min-width: 600px) { section { padding: 24px } th, td, caption { padding: 6px 12px } }
</style>`);
