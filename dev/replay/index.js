import playScenario from "./playScenario";
import readScenario from "./readScenario";

async function main(files) {
  if (files.length === 0) {
    console.error("Usage: npm run -s replay -- SCENARIO.json ...");
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      console.log(JSON.stringify(await playScenario(readScenario(file))));
    } catch (error) {
      console.error(`${file}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

main(process.argv.slice(2));
