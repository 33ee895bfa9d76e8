/** A command that a rule turned down. `message` is ready to show. */
export default class Refusal extends Error {}
