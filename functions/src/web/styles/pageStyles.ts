import { sizes, spacing } from '@tercet/tokens/layout';

const { xs, sm, md, lg, xl, xxl } = spacing;

const TITLE_STYLES = `.page-title{display:grid;gap:${xs}px;padding-block:${lg}px ${md}px}`;

export const LANDING_STYLES = `
.hero{display:grid;gap:${lg}px;max-width:460px;padding-block:56px ${xxl}px}
.hero h1{max-width:9.6em}
@media (min-width:${sizes.contentMaxWidth}px){.hero h1{font-size:3rem;line-height:1.1}}`;

export const LEGAL_STYLES = `
${TITLE_STYLES}
.legal{display:grid;gap:${md}px}
.legal+.legal{padding-top:${xl}px;border-top:1px solid var(--border)}`;

export const STATUS_STYLES = `
.status{display:grid;justify-items:center;gap:${md}px;max-width:400px;margin:auto;padding-block:${xxl}px 64px}
.status-icon{display:grid;place-items:center;width:72px;height:72px;margin-bottom:${sm}px;border-radius:50%;font-size:28px}
.status h1{text-wrap:balance}
.status .button{min-width:220px;margin-top:${md}px}`;

export const FORM_STYLES = `
${TITLE_STYLES}
.form{display:grid;gap:${lg}px}
.field{width:100%;color:inherit;background:var(--surface);border-color:var(--inactive)}
.field::placeholder{color:var(--secondaryText)}
.field[aria-invalid=true]{border-color:var(--danger)}`;
