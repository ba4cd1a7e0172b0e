import { randomUUID } from "node:crypto";
import { Router } from "express";
import { mustExist, parse, refuseConflicts } from "../errors.js";

/**
 * List, create, edit and delete for one of the caterer's tables. `list`, `save` and `remove`
 * take the place of the table's own, and `create` that of the POST handlers.
 */
export function recordRoutes(repo, name, { schema, ...custom }) {
  const table = repo[name];
  const path = `/admin/${name.replace(/[A-Z]/g, "-$&").toLowerCase()}`;
  const {
    list = () => table.list(),
    save = table.save,
    remove = ({ id }) => table.remove(id),
  } = custom;
  const existing = (request) => mustExist(table.find(request.params.id), "record");

  function saveChecked(changes, before) {
    const record = { id: randomUUID(), ...before, ...parse(schema, { ...before, ...changes }) };
    repo.transaction(() => save(record, before));
    return table.find(record.id);
  }
  const create =
    custom.create ?? ((request, response) => response.status(201).json(saveChecked(request.body)));

  return Router()
    .get(path, (request, response) => response.json(list(request)))
    .post(path, create)
    .get(`${path}/:id`, (request, response) => response.json(existing(request)))
    .patch(`${path}/:id`, (request, response) => {
      const before = existing(request);
      refuseConflicts(request.body, before);
      response.json(saveChecked(request.body, before));
    })
    .delete(`${path}/:id`, (request, response) => {
      remove(existing(request));
      response.sendStatus(204);
    });
}
