const { execSync } = require("node:child_process");

// As Metro does for a phone. setUpPhone.js reads the result.
module.exports = () => {
  execSync("npx tailwindcss --input global.css --output build/phone.css", {
    env: { ...process.env, NATIVEWIND_OS: "ios" },
    stdio: "pipe",
  });
};
