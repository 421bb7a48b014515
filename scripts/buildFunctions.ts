import { buildFunctionsPackage } from './release/buildFunctionsPackage';

void buildFunctionsPackage();
