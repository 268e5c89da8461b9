import { z } from 'zod';

const NOTIFICATION_RETRY_DELAYS_MS = [2000, 5000, 15_000];

const proxyAddressSchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'expected a SHA-256 fingerprint as 32 colon-separated hexadecimal bytes');

const storeCreatorSchema = z
  .string()
  .toLowerCase()
  .regex(/^(none|[^@\s]*@[^@\s]+)$/, 'expected e-mail addresses, domains such as @example.com, or none');

function splitList(text: string): string[] {
  return text.split(',').map((entry) => entry.trim());
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  AUTH_SECRET: z.string().min(32),
  NOTIFIER_URL: z.url({ protocol: /^https?$/ }).optional(),
  HOSTING_PROVIDER: z.string().trim().max(100).optional(),
  STORE_CREATORS: z.string().transform(splitList).pipe(z.array(storeCreatorSchema)).optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^\w{10}\.[\w.-]+$/, 'expected <team id>.<bundle id>')
    .optional(),
  ANDROID_PACKAGE_NAME: z.string().default('app.chanjang.desk'),
  ANDROID_CERT_FINGERPRINTS: z.string().transform(splitList).pipe(z.array(fingerprintSchema)).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUST_PROXY: z.string().default('loopback').transform(splitList).pipe(z.array(proxyAddressSchema)),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

/** The settings that routes and use cases read. */
export type ServerConfig = {
  publicUrl: string;
  authSecret: string;
  trustProxy: string[];
  logLevel: string;
  /** One entry per retry of a failed notification. */
  notificationRetryDelaysMs: number[];
  /** The name that the footer of the customer's pages gives as the hosting provider. */
  hostingProvider?: string;
  /** The e-mail addresses and "@domain" suffixes that may create a store. Everyone may when it is undefined. */
  storeCreators?: string[];
  /** Passkeys are offered on the platforms whose app is named. */
  iosAppId?: string;
  androidApp?: { packageName: string; certificateFingerprints: string[] };
};

export type Config = ServerConfig & {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  notifierUrl?: string;
  host: string;
  port: number;
};

/** Throws an error that names each missing or invalid variable. An empty variable counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = environmentSchema.safeParse(setVariables, {
    error: (issue) => (issue.input === undefined ? 'required but not set' : undefined),
  });
  if (!result.success) {
    const causes = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${causes.join('; ')}`);
  }

  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    authSecret: variables.AUTH_SECRET,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    notifierUrl: variables.NOTIFIER_URL,
    notificationRetryDelaysMs: NOTIFICATION_RETRY_DELAYS_MS,
    hostingProvider: variables.HOSTING_PROVIDER,
    storeCreators: variables.STORE_CREATORS?.filter((entry) => entry !== 'none'),
    iosAppId: variables.IOS_APP_ID,
    androidApp: variables.ANDROID_CERT_FINGERPRINTS && {
      packageName: variables.ANDROID_PACKAGE_NAME,
      certificateFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
    },
  };
}
