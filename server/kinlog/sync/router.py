from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic_core import to_json

from kinlog.dependencies import CurrentUser, DatabaseSession, RuntimeDependency
from kinlog.sync import service
from kinlog.sync.schemas import PullResponse, PushRequest, PushResponse
from kinlog.sync.versions import lock_workspace

router = APIRouter(tags=["sync"])


def build_json_response(content: object) -> Response:
    """Skip FastAPI's validation of the response, which would parse every record again."""
    return Response(to_json(content), media_type="application/json")


@router.post("/sync/push", response_model=PushResponse)
def push_mutations(
    body: PushRequest, user: CurrentUser, session: DatabaseSession, runtime: RuntimeDependency
) -> Response:
    workspace = lock_workspace(session, user.workspace_id)
    mutations = body.mutations if body.sync_epoch in (None, workspace.sync_epoch) else []
    # The clock is read under the lock, so that receipt times follow commit order.
    results = service.push_mutations(session, workspace, mutations, runtime.clock.get_current_time())
    session.commit()
    return build_json_response({"results": results, "syncEpoch": workspace.sync_epoch})


@router.get("/sync/pull", response_model=PullResponse)
def pull_changes(user: CurrentUser, session: DatabaseSession, since: Annotated[int, Query(ge=0)] = 0) -> Response:
    return build_json_response(service.pull_changes(session, user.workspace_id, since))
