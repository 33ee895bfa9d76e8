import { Redirect } from "expo-router";
import { Formik } from "formik";
import { readWait, toWaitValues, waitSchema } from "../../rules/forms/wait";
import { changeSettings } from "../../services/commands/settings";
import { askPermission } from "../../services/sync/askPermission";
import { t } from "../../utils/i18n";
import RestoreButton from "../data/RestoreButton";
import WaitField from "../inputs/WaitField";
import CurrencyRow from "../inputs/CurrencyRow";
import Screen from "../shell/Screen";
import { attempt } from "../store/notices";
import useFlag from "../store/useFlag";
import useOverview from "../store/useOverview";
import Button from "../ui/Button";
import Heading from "../ui/Heading";
import Note from "../ui/Note";
import Section from "../ui/Section";
import Text from "../ui/Text";
import HowItWorks from "./HowItWorks";

const finish = (values) => {
  // Not awaited: the prompt may never be answered.
  askPermission();
  return attempt(
    changeSettings({
      currency: values.currency,
      defaultCooldownMinutes: readWait(values),
      onboarded: true,
    }),
  );
};

const OnboardingScreen = () => {
  const { currency, defaultCooldownMinutes } = useOverview("settings");
  if (useFlag("onboarded")) return <Redirect href="/" />;

  return (
    <Formik
      initialValues={{ currency, ...toWaitValues(defaultCooldownMinutes) }}
      validationSchema={waitSchema}
      onSubmit={finish}
    >
      {({ values, setFieldValue, submitForm }) => (
        <Screen
          title={t("common.appName")}
          leave={null}
          footer={<Button label={t("onboarding.start")} onPress={submitForm} />}
        >
          <HowItWorks />
          <Heading>{t("onboarding.headline")}</Heading>
          <Text tone="muted">{t("onboarding.pitch")}</Text>
          <Section>
            <CurrencyRow
              value={values.currency}
              onChange={(code) => setFieldValue("currency", code)}
            />
          </Section>
          <WaitField label={t("settings.defaultWait")} />
          <Note icon="notifications-outline">
            {t("onboarding.notifications")}
          </Note>
          <Note icon="lock-closed-outline">{t("onboarding.privacy")}</Note>
          <RestoreButton />
        </Screen>
      )}
    </Formik>
  );
};

export default OnboardingScreen;
