/** The app's light scheme, with pale fills that print well. */
export const DOCUMENT_COLORS = {
  text: '#1A1A2E',
  mutedText: '#565E70',
  accent: '#6D28D9',
  border: '#DDD6FE',
  fill: '#F5F3FF',
};

export const PRODUCT_NAME = 'Consorta';

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
  <rect width="96" height="96" rx="24" fill="#222548"/>
  <g transform="translate(1)">
    <path d="M51 18h-2a30 30 0 0 0-29.96 28.5h19.06A11 11 0 0 1 49 37h2z" fill="#8B5CF6"/>
    <path d="M51 78h-2a30 30 0 0 1-29.96-28.5h19.06A11 11 0 0 0 49 59h2z" fill="#EC4899"/>
    <path d="M54 18h11.5a9.5 9.5 0 0 1 0 19H54z" fill="#FFFFFF"/>
    <path d="M54 59h11.5a9.5 9.5 0 0 1 0 19H54z" fill="#F97316"/>
  </g>
</svg>`;

export const STATUS_STYLES = {
  draft: { label: 'DRAFT', textColor: '#92400E', fillColor: '#FEF3C7' },
  submitted: { label: 'SUBMITTED', textColor: '#065F46', fillColor: '#D1FAE5' },
  superseded: { label: 'SUPERSEDED', textColor: '#374151', fillColor: '#E5E7EB' },
};
