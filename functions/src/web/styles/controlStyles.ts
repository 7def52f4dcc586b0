import { radii, sizes, spacing } from '@tercet/tokens/layout';

const { xs, sm, md, lg } = spacing;

export const CONTROL_STYLES = `
.button,.field{min-height:${sizes.button}px;padding:${sm}px ${lg}px;font:inherit;border:1px solid transparent;border-radius:${radii.control}px}
.button{display:flex;align-items:center;justify-content:center;font-weight:600;text-align:center;text-decoration:none;cursor:pointer;color:var(--onPrimary);background:var(--accent,var(--primary))}
.button:hover{opacity:.92}
.button:active{opacity:.8}
.button.outlined{color:var(--text);background:var(--surface);border-color:var(--border)}
.button-row{display:flex;gap:${sm}px}
.button-row>*{flex:1;padding-inline:${sm}px}
.notice{display:flex;gap:${sm}px;padding:${sm}px ${md}px;font-weight:500;border-radius:${radii.notice}px}
.notice .icon{height:1.25rem}
.chips{display:flex;flex-wrap:wrap;gap:6px;margin-top:${sm}px}
.chips li{position:relative;display:flex;align-items:center;gap:${xs}px;padding:${xs}px 10px;font-size:.75rem;line-height:1rem;font-weight:600;border:1px solid transparent;border-radius:${radii.pill}px}
.chips .filled{color:var(--onPrimary);background:var(--accent)}
.chips .outlined{color:var(--secondaryText);border-color:var(--border)}`;
