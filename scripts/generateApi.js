// Writes server/openapi.json from the routes, and the app's JSDoc types and limits from that file.
// With --check it writes nothing, and fails when a committed file is stale.
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import openapiTypeScript, { astToString } from "openapi-typescript";

const GENERATED_DIRECTORY = "client/src/services/api/generated";

const findMember = (members, name) => members.find((member) => member.name?.text === name);

const generateTypedefs = async (document) => {
  const declarations = await openapiTypeScript(document);
  const schemas = findMember(findMember(declarations, "components").members, "schemas").type
    .members;
  const typedefs = schemas.map(({ name, type }) => {
    const typeText = astToString(type, { formatOptions: { removeComments: true } })
      .trim()
      .replace(/components\["schemas"\]\["(\w+)"\]/g, "$1")
      .replaceAll("\n", "\n * ");
    return `/**\n * @typedef {${typeText}} ${name.text}\n */`;
  });
  return [
    "// @generated from server/openapi.json by `npm run generate:api`.",
    ...typedefs,
    "export {};\n",
  ].join("\n\n");
};

const openapiJson = execFileSync(
  "cargo",
  ["run", "--quiet", "--locked", "--example", "print_openapi"],
  {
    cwd: "server",
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  },
);
const document = JSON.parse(openapiJson);
const contentByPath = {
  "server/openapi.json": openapiJson,
  [`${GENERATED_DIRECTORY}/limits.json`]: `${JSON.stringify(document["x-limits"], null, 2)}\n`,
  [`${GENERATED_DIRECTORY}/types.js`]: await generateTypedefs(document),
};

for (const [path, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes("--check")) {
    writeFileSync(path, content);
  } else if (readFileSync(path, "utf8") !== content) {
    console.error(`${path} is stale: run \`npm run generate:api\``);
    process.exitCode = 1;
  }
}
