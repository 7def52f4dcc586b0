import { buildSync } from 'esbuild';
import { getFunctionsBuildOptions, PRODUCTION_ENTRY_POINT } from './bundleFunctions';

buildSync({
  ...getFunctionsBuildOptions({
    entryPoint: PRODUCTION_ENTRY_POINT,
    outputDirectory: 'functions/lib',
  }),
  logLevel: 'info',
});
