from fastapi import APIRouter

from kinlog.dependencies import CurrentUser
from kinlog.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


@router.post("/sync/push")
def push_mutations(body: PushRequest, user: CurrentUser) -> PushResponse:
    raise NotImplementedError  # SCAFFOLD


@router.get("/sync/pull")
def pull_changes(user: CurrentUser, since: int = 0) -> PullResponse:
    raise NotImplementedError  # SCAFFOLD
