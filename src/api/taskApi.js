import { api, buildChangeTags, buildListTag, definePagedList } from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const taskApi = api.injectEndpoints({
  endpoints: build => ({
    listTasks: definePagedList(build, {
      /** @param {{status?: string, assigneeUid?: string, storeId?: string}} query */
      query: query => ({ url: '/tasks', query }),
      // A member's removal flags their tasks for reassignment.
      providesTags: [buildListTag('task'), buildListTag('member')],
    }),
    countTasks: build.query({
      /** @param {{assigneeUid?: string, storeId?: string}} query */
      query: query => ({ url: '/tasks/counts', query }),
      providesTags: [buildListTag('task')],
    }),
    getTask: build.query({
      query: id => ({ url: '/tasks/{id}', path: { id } }),
      providesTags: (_result, _error, id) => [{ type: 'task', id }, buildListTag('member')],
    }),
    createTasks: build.mutation({
      /** @param {Schemas['TaskCreate']} body */
      query: body => ({ method: 'POST', url: '/tasks', body }),
      invalidatesTags: [buildListTag('task')],
    }),
    updateTask: build.mutation({
      /** @param {{id: string} & Schemas['TaskUpdate']} changes */
      query: ({ id, ...body }) => ({ method: 'PATCH', url: '/tasks/{id}', path: { id }, body }),
      // The task's conversation shows its title.
      invalidatesTags: (_result, _error, { id }) => [
        ...buildChangeTags('task', id),
        ...buildChangeTags('conversation', id),
      ],
    }),
  }),
});

export const { useCreateTasksMutation, useUpdateTaskMutation } = taskApi;
