import { FREE_LIMIT } from "../../rules/tier";
import { Billing } from "../../services/billing";
import { shortDay } from "../../services/wording/format";
import { localDay } from "../../utils/dates";
import { t } from "../../utils/i18n";
import { openPaywall, openScreen } from "../shell/routes";
import usePlan from "../store/usePlan";
import Row from "../ui/Row";
import Section from "../ui/Section";
import useStoreCall from "./useStoreCall";

const describe = ({ pro, lapsed, unconfirmed, entitlement }) => {
  if (!pro) {
    const key = `pro.status.${unconfirmed ? "unconfirmed" : lapsed ? "lapsed" : "free"}`;
    return { label: t(key), detail: t(`${key}Detail`, { limit: FREE_LIMIT }) };
  }
  const { source, expiresAt } = entitlement;
  const day = expiresAt && shortDay(localDay(expiresAt));
  return {
    label: t("pro.status.active"),
    detail: day
      ? t(`pro.paidUntil.${source}`, { day })
      : t(`pro.plans.${source}`),
  };
};

const ProSection = () => {
  const plan = usePlan();
  const { isBusy, run, check } = useStoreCall();
  return (
    <Section title={t("pro.section")}>
      <Row icon="ribbon-outline" {...describe(plan)} />
      {plan.unconfirmed && (
        <Row
          icon="cloud-outline"
          label={t("pro.check")}
          disabled={isBusy}
          onPress={check}
        />
      )}
      {!plan.pro && !plan.unconfirmed && (
        <Row
          icon="arrow-up-circle-outline"
          label={t(plan.lapsed ? "pro.renew" : "pro.upgrade")}
          onPress={() => openPaywall("general")}
        />
      )}
      {plan.subscriber && (
        <Row
          icon="infinite-outline"
          label={t("pro.switchToLifetime")}
          onPress={() => openPaywall("lifetime")}
        />
      )}
      <Row
        icon="list-outline"
        label={t("pro.lists.title")}
        onPress={() => openScreen("Lists")}
      />
      <Row
        icon="refresh-outline"
        label={t("pro.restore")}
        detail={isBusy ? t("pro.waiting") : null}
        disabled={isBusy}
        onPress={() => run(Billing.restore)}
      />
    </Section>
  );
};

export default ProSection;
