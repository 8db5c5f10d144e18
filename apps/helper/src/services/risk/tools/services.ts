import {
  configures,
  deploys,
  destroy,
  dropsData,
  each,
  inert,
  installs,
  kills,
  systemInstall,
  uploads,
  write,
  type Family,
} from '../rules/basic'
import { cases } from '../rules/cases'

/** Frameworks, servers and other tools, most of whose subcommands say plainly what they do. */
export const services: Family = {
  ...each(
    `vite next nuxt nuxi astro remix gatsby ng nest expo react-native ionic storybook electron
      tauri changeset vsce hugo jekyll mkdocs mdbook docusaurus flask fastapi streamlit jupyter
      dbt dvc mlflow airflow scrapy maturin flit wasm-pack trunk buf sqlc k6 trivy snyk gitleaks
      syft grype tflint tfsec checkov act sentry-cli wp drush symfony carthage tuist xcodegen
      swiftlint swiftformat avdmanager emulator conan vcpkg autoconf automake gdb lldb postgres
      mysqld mongod redis-server mysqladmin influx nats temporal hardhat forge ansible-galaxy
      ansible-vault huggingface-cli hf erl nim`,
    cases({}),
  ),
  ollama: cases({ 'list|ls|ps|show': inert, 'run|pull': write() }),
  nuget: cases({ 'restore|install': installs }),
  rabbitmqctl: cases({ 'stop|stop_app': kills }, '-n'),
  'kafka-consumer-groups kafka-consumer-groups.sh': cases({ '--execute': dropsData }),
  mc: cases({ 'cp|mirror|mv|put|pipe': uploads, rb: dropsData }),
  'ddev lando valet': cases({ 'install|trust': configures, share: deploys }),
  'esptool esptool.py avrdude dfu-util st-flash': destroy("Changes a device's system"),
  'rustup-init nix-installer': systemInstall,
}
