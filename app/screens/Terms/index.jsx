import LegalScreen from "../../../components/pro/LegalScreen";

const Terms = () => <LegalScreen page="terms" />;

export default Terms;
