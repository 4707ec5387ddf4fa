// What the tests and benchmarks assemble a server from.
export { AccountsService } from './accounts/accounts.service';
export { AppModule } from './app.module';
export { SessionsService } from './auth/sessions.service';
export { TokensService } from './auth/tokens.service';
export { Access, Caller, type Principal } from './common/access';
export { Clock } from './common/clock';
export { Failure } from './common/failure';
export { Settings } from './common/settings';
export { startLocalDatabase, type Database } from './database/local-database';
export { mongodBinary } from './database/mongod-binary';
export { checkDatabase } from './database/stored-format';
export { APP_OPTIONS, configure } from './http/configure';
export { RouteService } from './routing/route.service';
