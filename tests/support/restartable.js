// A Babel plugin that lets `endProcess` run the top level of every loaded app module again, as a
// new process would. Exports are live bindings, so a test's imports follow. `jest.resetModules`
// would also reload React Native and the doubles, and leave those imports stale.
const { relative } = require("node:path");

const APP = /^(app|components|services)\//;
// In tests this stands for the app store, which outlives the app.
const DEVICE = "services/billing/store.web.js";

module.exports = ({ types: t, template }) => ({
  visitor: {
    Program(program, { cwd, filename }) {
      const file = relative(cwd, filename).replaceAll("\\", "/");
      if (!APP.test(file) || file === DEVICE) return;
      const [kept, names, exported, steps] = [[], [], [], []];
      const assign = (target, value) =>
        steps.push(
          t.expressionStatement(
            t.assignmentExpression(
              "=",
              target,
              value ?? t.identifier("undefined"),
            ),
          ),
        );
      const expose = (local, name) =>
        exported.push(
          t.exportSpecifier(t.identifier(local), t.identifier(name)),
        );

      for (const node of program.node.body) {
        const inner = node.declaration ?? node;
        if (t.isVariableDeclaration(inner)) {
          const bound = Object.keys(t.getBindingIdentifiers(inner));
          names.push(...bound);
          if (inner !== node) bound.forEach((name) => expose(name, name));
          inner.declarations.forEach(({ id, init }) => assign(id, init));
        } else if (
          t.isExportDefaultDeclaration(node) &&
          t.isExpression(inner)
        ) {
          names.push("_exported");
          expose("_exported", "default");
          assign(t.identifier("_exported"), inner);
        } else (t.isDeclaration(node) ? kept : steps).push(node);
      }

      program.node.body = [
        ...kept,
        ...names.map((name) => template.ast(`var ${name}`)),
        t.exportNamedDeclaration(null, exported),
        ...template.statements.ast`
          const _run = () => { ${steps} };
          _run();
          (globalThis.appModules ??= []).push(_run);`,
      ];
      program.scope.crawl();
    },
  },
});
