import Page from "~/components/Page";
import ReliabilityWizard from "~/containers/ReliabilityWizard";

export default function Reliability() {
  return (
    <Page>
      <ReliabilityWizard />
    </Page>
  );
}
