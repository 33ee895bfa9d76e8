import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { isTestStore } from "../../services/billing";
import { t } from "../../utils/i18n";
import { openScreen } from "../shell/routes";
import Screen from "../shell/Screen";
import usePlan from "../store/usePlan";
import Button from "../ui/Button";
import Heading from "../ui/Heading";
import Inline from "../ui/Inline";
import Note from "../ui/Note";
import Row from "../ui/Row";
import Section from "../ui/Section";
import ConfirmPro from "./ConfirmPro";
import LimitReason from "./LimitReason";
import Plans from "./Plans";

const REASONS = ["waits", "lists", "spending"];
const BENEFIT_ICONS = {
  unlimited: "infinite-outline",
  lists: "list-outline",
  waits: "timer-outline",
  spending: "wallet-outline",
};

const headline = (reason, { pro, subscriber, unconfirmed }, isGained) => {
  if (unconfirmed) return t("pro.status.unconfirmed");
  if (subscriber && !isGained) return t("pro.reasons.lifetime");
  if (pro) return t("pro.status.active");
  return t(`pro.reasons.${REASONS.includes(reason) ? reason : "general"}`);
};

const PaywallScreen = () => {
  const { reason } = useLocalSearchParams();
  const plan = usePlan();
  // A pending purchase can clear, or the store come back, while this is open.
  const [opened] = useState(plan);
  const isGained =
    plan.pro &&
    (!opened.pro || opened.entitlement.source !== plan.entitlement.source);
  return (
    <Screen title={t("pro.title")} leave="close">
      {reason === "limit" && !plan.pro ? (
        <LimitReason />
      ) : (
        <Heading>{headline(reason, plan, isGained)}</Heading>
      )}
      <Section>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <Row key={benefit} icon={icon} label={t(`pro.benefits.${benefit}`)} />
        ))}
      </Section>
      {isTestStore && (
        <Note icon="flask-outline" tone="amber">
          {t("pro.testStore")}
        </Note>
      )}
      {isGained && opened.subscriber && !plan.subscriber && (
        <Note tone="ink">{t("pro.cancelSubscription")}</Note>
      )}
      {plan.unconfirmed ? <ConfirmPro /> : <Plans isGained={isGained} />}
      <Inline style={styles.links}>
        <Button
          kind="text"
          label={t("pro.terms.title")}
          onPress={() => openScreen("Terms")}
        />
        <Button
          kind="text"
          label={t("pro.privacy.title")}
          onPress={() => openScreen("Privacy")}
        />
      </Inline>
    </Screen>
  );
};

const styles = StyleSheet.create({ links: { justifyContent: "center" } });

export default PaywallScreen;
