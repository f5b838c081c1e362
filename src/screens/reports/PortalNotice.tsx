import { Notice } from '../../components/Notice';

export function PortalNotice() {
  return (
    <Notice
      tone="info"
      title="Consorta sends nothing to the Commission"
      message="Once the report is submitted here, enter its figures in the Funding & Tenders Portal."
    />
  );
}
