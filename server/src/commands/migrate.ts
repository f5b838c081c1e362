import { databaseEnvironmentSchema, readEnvironment } from '../configuration';
import { migrateDatabase } from '../migrate';

await migrateDatabase(readEnvironment(databaseEnvironmentSchema).DATABASE_URL, console.log);
