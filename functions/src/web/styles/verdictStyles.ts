import { sizes, spacing } from '@tercet/tokens/layout';

const { xs, sm, md, lg } = spacing;

export const VERDICT_STYLES = `
.question{margin-block:${xs}px;font:inherit;font-weight:500}
:not(:checked)+.clamped{display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:3;overflow:hidden}
.expand{display:flex;align-items:center;width:fit-content;min-height:${sizes.touchTarget}px;margin-block:-${sm}px;text-decoration:underline;cursor:pointer}
:checked~.expand :first-child,#expand:not(:checked)~.expand :last-child{display:none}
#expand:focus-visible~.expand{outline:2px solid}
.banner{gap:${sm}px;padding-block:10px;font-weight:500}
.banner :last-child{margin-left:auto;font-weight:500}
.card>.notice{margin-bottom:${xs}px}
.consensus{display:flex;align-items:center;gap:${lg}px;margin-top:${xs}px;padding-top:${lg}px;border-top:1px solid var(--border)}
.consensus>div{display:grid;gap:2px}
.ring{flex:none;width:84px;height:84px}
.ring circle{fill:none;stroke:var(--muted);stroke-width:8}
.ring .arc{stroke:currentColor;stroke-linecap:round;transform:rotate(-90deg);transform-origin:center}
.ring text{fill:var(--text);font-size:20px;font-weight:700;text-anchor:middle}
.option{display:grid;grid-template-columns:1fr auto;column-gap:${md}px}
.option h3{font:inherit;font-weight:500}
.option>.bar,.option>.chips{grid-column:1/-1}
.bar{width:100%;height:6px;margin-top:${sm}px;fill:var(--inactive);background:var(--muted);border-radius:3px}
.leading>.score,.leading>.bar{color:var(--primary);fill:var(--primary)}
.points{display:grid;gap:${lg}px}
.bullets li{display:flex;gap:${sm}px}
.bullets li::before{content:"•"}
.action-bar{position:sticky;bottom:0;padding-block:${md}px;background:var(--surface);border-top:1px solid var(--border)}
summary::-webkit-details-marker{display:none}
[open]>summary.button{color:var(--text);background:none}
[open]>summary::after{content:"";width:8px;height:8px;margin:-4px 0 0 ${md}px;border:solid;border-width:0 2px 2px 0;rotate:45deg}
@media (min-width:${sizes.contentMaxWidth}px){.question{margin-block:${sm}px ${md}px;font-size:1.25rem;line-height:1.75rem}}`;
