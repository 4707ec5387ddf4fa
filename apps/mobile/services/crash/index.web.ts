export { silentReporter as crashReporter } from './CrashReporter';
