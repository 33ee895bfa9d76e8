export default {
  picture: "A tempting thing, then an hourglass, then money kept that grows",
  steps: { stash: "Stash it", wait: "Wait", decide: "Then decide" },
  headline: "Want it? Wait a little first.",
  pitch:
    "Stash a tempting purchase, let it cool down, then buy it or skip it. What you skip adds up as money kept.",
  notifications:
    "Next, Cooldown asks to send notifications, so it can tell you when a wait ends.",
  privacy: "No account and no bank link. Your stash stays on this device.",
  start: "Get started",
};
