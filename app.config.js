// BASE_PATH=/film builds the web app for a folder of a site. All else is in app.json.
const baseUrl = `/${process.env.BASE_PATH ?? ""}`.replace(/\/+/g, "/").replace(/\/$/, "");

module.exports = ({ config }) => ({ ...config, experiments: { ...config.experiments, baseUrl } });
