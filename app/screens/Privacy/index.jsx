import LegalScreen from "../../../components/pro/LegalScreen";

const Privacy = () => <LegalScreen page="privacy" />;

export default Privacy;
