// Config plugin: no Android cloud backup, which silently stops at 25 MB, but phone-to-phone
// transfer carries the whole catalogue. allowBackup=false would block that before Android 12.
const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const each = (rule) => DOMAINS.map(rule).join('\n');

const RULES = {
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>
${each((domain) => `    <exclude domain="${domain}" path="." />`)}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>`,
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': `<full-backup-content>
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>`,
  // Earlier versions cannot tell the two apart.
  'xml/backup_rules.xml': `<full-backup-content>
${each((domain) => `  <exclude domain="${domain}" path="." />`)}
</full-backup-content>`,
};

async function writeRules(config) {
  for (const [name, rules] of Object.entries(RULES)) {
    const file = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res', name);
    await fs.mkdir(path.dirname(file), { recursive: true });
    await fs.writeFile(file, `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
  }
  return config;
}

function nameRules(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:dataExtractionRules': '@xml/data_extraction_rules',
    'android:fullBackupContent': '@xml/backup_rules',
  });
  return config;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
