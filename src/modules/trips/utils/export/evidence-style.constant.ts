import { LIGHT_THEME } from '../../../../shared/theme/theme.constant';
import { markup } from './markup.util';

const { colors, tints } = LIGHT_THEME;

export const EVIDENCE_STYLE = markup`
@page { margin: 16mm; }
* { box-sizing: border-box; }
html { background: ${colors.surface}; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
body { max-width: 780px; margin: 0 auto; padding: 32px 20px; color: ${colors.text};
  font: 14px/1.45 system-ui, -apple-system, "Segoe UI", Roboto, Arial, sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
header { display: flex; flex-wrap: wrap; gap: 4px 16px; align-items: baseline; justify-content: space-between;
  padding-bottom: 10px; border-bottom: 2px solid ${colors.primary}; }
header strong { color: ${colors.primary}; font-size: 18px; }
h1 { margin: 22px 0 2px; font-size: 26px; line-height: 1.2; }
h2 { margin: 26px 0 8px; font-size: 15px; break-after: avoid; }
p { margin: 6px 0; }
small, figcaption, dt, th, footer { color: ${colors.textSecondary}; font-size: 12px; }
dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(200px, 1fr)); gap: 0 24px; margin: 18px 0 0; }
dl div { padding: 9px 0; border-top: 1px solid ${colors.border}; }
dd { margin: 0; font-weight: 600; }
dd small, td small { display: block; font-weight: 400; }
blockquote { margin: 0; padding: 10px 14px; background: ${colors.background};
  border: 1px solid ${colors.border}; white-space: pre-wrap; }
table { width: 100%; border-collapse: collapse; font-size: 13px; }
th, td { padding: 3px 8px; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
th { border-bottom-color: ${colors.textMuted}; font-weight: 600; }
th, td:not(:last-child) { white-space: nowrap; }
tr, figure, blockquote, footer, .columns { break-inside: avoid; }
tr.highlighted { background: ${tints.danger.background}; font-weight: 700; }
code { font: 11.5px/1.5 ui-monospace, Menlo, Consolas, monospace; }
ul { margin: 0; padding-left: 18px; }
footer h2 { color: ${colors.text}; }
.warning { color: ${tints.danger.text}; font-weight: 600; }
.columns { display: flex; flex-wrap: wrap; gap: 12px 24px; align-items: flex-start; margin-bottom: 12px; }
.columns table { flex: 1 1 260px; }
figure { margin: 0; }
.chart { flex: 41 1 328px; }
.map { flex: 25 1 200px; }
.map svg { border: 1px solid ${colors.border}; }
svg { display: block; width: 100%; margin-bottom: 4px; fill: none; }
svg text { fill: ${colors.textSecondary}; font-size: 11px; }
.grid { stroke: ${colors.border}; }
.area { fill: ${tints.primary.background}; }
.line { stroke: ${colors.primary}; stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round; }
.scale { stroke: ${colors.textSecondary}; }
.start { fill: ${colors.surface}; stroke: ${colors.primary}; stroke-width: 2; }
.moment-line { stroke: ${colors.danger}; stroke-width: 1.5; stroke-dasharray: 4 3; }
.moment-marker { fill: ${colors.danger}; stroke: ${colors.surface}; stroke-width: 2; }
@media print { body { max-width: none; padding: 0; } }
`;
