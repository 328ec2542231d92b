import type { ToolAnnotations } from '@modelcontextprotocol/sdk/types.js';
import type * as z from 'zod';
import type { Scope } from '../../platform';

export interface Tool<Input extends z.ZodObject = z.ZodObject, Given = never> {
  name: string;
  title: string;
  description: string;
  input: Input;
  annotations: ToolAnnotations;
  run(scope: Scope, input: Given): Promise<unknown>;
}

export const defineTool = <Input extends z.ZodObject>(tool: Tool<Input, z.output<Input>>): Tool =>
  tool;
