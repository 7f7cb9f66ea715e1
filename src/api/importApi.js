import { api, buildChangeTags, definePagedList } from './api';

/**
 * @typedef {object} UploadRequest
 * @property {string} id The plan's or the chain's id.
 * @property {unknown} filePart From `files.toFormPart`.
 * @property {object} fields The other fields of `SalesUploadForm` or `StoreUploadForm`.
 * @property {(fraction: number) => void} onProgress
 */

const buildUploadQuery =
  url =>
  /** @param {UploadRequest} request */
  ({ id, filePart, fields, onProgress }) => {
    const body = new FormData();
    Object.entries(fields).forEach(([name, values]) =>
      [values ?? []].flat().forEach(value => body.append(name, String(value)))
    );
    body.append('file', filePart);
    return { method: 'POST', url, path: { id }, body, onProgress };
  };

const buildTemplateQuery =
  url =>
  ({ id, language }) => ({ url, path: { id }, query: { language } });

const buildPlanTags = (_result, _error, { id }) => buildChangeTags('plan', id);

// Previews and templates are mutations, so that they stay out of the offline cache.
export const importApi = api.injectEndpoints({
  endpoints: build => ({
    previewSalesImport: build.mutation({ query: buildUploadQuery('/plans/{id}/imports/preview') }),
    createSalesImport: build.mutation({
      query: buildUploadQuery('/plans/{id}/imports'),
      invalidatesTags: buildPlanTags,
    }),
    getSalesTemplate: build.mutation({ query: buildTemplateQuery('/plans/{id}/import-template') }),
    listSalesImports: definePagedList(build, {
      query: id => ({ url: '/plans/{id}/imports', path: { id } }),
      providesTags: (_result, _error, id) => [{ type: 'plan', id }],
    }),
    undoSalesImport: build.mutation({
      /** @param {{id: string, importId: string}} path */
      query: path => ({ method: 'DELETE', url: '/plans/{id}/imports/{importId}', path }),
      invalidatesTags: buildPlanTags,
    }),

    previewStoreImport: build.mutation({
      query: buildUploadQuery('/chains/{id}/store-imports/preview'),
    }),
    createStoreImport: build.mutation({
      query: buildUploadQuery('/chains/{id}/store-imports'),
      invalidatesTags: ['store', 'chain', 'plan', 'task'],
    }),
    getStoreTemplate: build.mutation({
      query: buildTemplateQuery('/chains/{id}/store-import-template'),
    }),
  }),
});

export const { useUndoSalesImportMutation } = importApi;
