import type { OperationId } from '@/services/api/OperationId';

/** The `paths` object of the OpenAPI file, supplied by jest.config.js. */
declare const contractPaths: Record<string, Record<string, { operationId?: OperationId }>>;

const operations = Object.entries(contractPaths)
  .flatMap(([template, pathItem]) =>
    Object.entries(pathItem).flatMap(([method, { operationId }]) => {
      const pattern = new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`);
      return operationId
        ? [{ operationId, method, pattern, isFixed: !template.includes('{') }]
        : [];
    }),
  )
  // /stock/summary must match before /stock/{id}.
  .sort((first, second) => Number(second.isFixed) - Number(first.isFixed));

export const OPERATION_IDS = operations.map(({ operationId }) => operationId);

/** Finds the operation of the OpenAPI file that a request addresses. */
export function findOperationId(method: string, url: string): OperationId | undefined {
  const { pathname } = new URL(url);
  return operations.find(
    (operation) => operation.method === method.toLowerCase() && operation.pattern.test(pathname),
  )?.operationId;
}
