import { buildSync } from 'esbuild';
import { getFunctionsBuildOptions } from './bundleFunctions';

buildSync({
  ...getFunctionsBuildOptions({
    entryPoint: 'functions/src/index.ts',
    outputDirectory: 'functions/lib',
  }),
  logLevel: 'info',
});
