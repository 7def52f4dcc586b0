import { radii, sizes, spacing } from '@tercet/tokens/layout';
import { typography } from '@tercet/tokens/typography';
import { BRAND_GRADIENT, FONT_FAMILY, formatTextStyle } from './tokenStyles';

const { xs, sm, md, lg, xl } = spacing;

export const LAYOUT_STYLES = `
*{box-sizing:border-box;margin:0;min-width:0}
html{color-scheme:light dark;-webkit-text-size-adjust:100%}
body{${formatTextStyle(typography.body, 'rem')}font-family:${FONT_FAMILY};display:flex;flex-direction:column;min-height:100dvh;background:var(--background);color:var(--text);overflow-wrap:anywhere}
h1,h2,h3{text-wrap:pretty}
ul,ol{padding:0;list-style:none}
a{color:var(--accent,var(--primary))}
strong{color:var(--text)}
strong,.strong{font-weight:600}
[dir=auto]{white-space:pre-line}
:focus-visible{outline:2px solid;outline-color:var(--focus,var(--primary));outline-offset:2px}
.secondary{color:var(--secondaryText)}
.tinted{background:var(--tint)}
.centered{text-align:center;text-wrap:balance}
.visually-hidden{position:absolute;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)}
.column{width:100%;max-width:${sizes.contentMaxWidth}px;margin-inline:auto;padding-inline:${lg}px}
.stack,.section{display:grid;gap:${sm}px}
.inline{display:flex;align-items:center;gap:6px}
.icon{flex:none;width:1.15em;height:1.15em}
.gradient{--focus:var(--onGradient);padding-block:${md}px;color:var(--onGradient);background:radial-gradient(circle at calc(100% - 44px) 0,var(--gradientCircle) 70px,transparent 71px),radial-gradient(circle at 66% calc(100% + 8px),var(--gradientCircle) 48px,transparent 49px),${BRAND_GRADIENT}}
.logo{display:flex;align-items:center;gap:10px;width:fit-content;min-height:${sizes.touchTarget}px;color:inherit;text-decoration:none}
main{flex:1;display:flex;flex-direction:column;gap:${xl}px;padding-block:${lg}px ${sm}px}
footer{display:flex;flex-wrap:wrap;justify-content:center;column-gap:${xl}px;padding-bottom:${sm}px}
footer a{display:flex;align-items:center;min-height:${sizes.touchTarget}px;color:var(--secondaryText)}
.section>h2,.section>p:not(.card){padding-inline:${xs}px}
main>section:not(.card):first-child{margin-top:${sm}px}
.card{--padding:${lg}px;padding:var(--padding);background:var(--surface);border:1px solid var(--border);border-radius:${radii.card}px}
.divided{padding:0}
.divided>li{padding:${lg}px var(--padding)}
.divided>li+li{border-top:1px solid var(--border)}
.icon-row{display:flex;gap:${md}px}
.icon-row>.icon{width:1.25rem;height:1.375rem}
.icon-row>div{flex:1}
@media (min-width:${sizes.contentMaxWidth}px){.card{--padding:${xl}px}main{padding-top:${xl}px}}`;
