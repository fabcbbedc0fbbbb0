mod instances;

use uuid::Uuid;

use self::instances::detach_todo;
pub use self::instances::recompute_todo_instances;
use crate::{
    api_types::todos::{CreateTodoRequest, UpdateTodoRequest},
    error::{AppError, AppResult, OrNotFound},
    models::{
        houses::find_house,
        todos::{self, Todo, TodoFields},
    },
    services::houses::lock_active_house,
    state::AppState,
};

pub async fn list_todos(state: &AppState, owner_id: Uuid, house_id: Uuid) -> AppResult<Vec<Todo>> {
    let house = find_house(&state.pool, owner_id, house_id)
        .await?
        .or_not_found("house")?;
    let today = state.now().in_tz(&house.timezone)?.date().into();
    Ok(todos::list_todos(&state.pool, house.id, None, today).await?)
}

pub async fn create_todo(
    state: &AppState,
    owner_id: Uuid,
    house_id: Uuid,
    request: CreateTodoRequest,
) -> AppResult<Todo> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let house = lock_active_house(&mut transaction, owner_id, house_id).await?;
    let today = now.in_tz(&house.timezone)?.date().into();
    let fields = TodoFields {
        id: request.id,
        text: &request.text,
        recurrence: request.recurrence,
        active: true,
    };
    if todos::insert_todo(&mut *transaction, &house, fields, today).await? {
        recompute_todo_instances(&mut transaction, &house, now).await?;
    }
    let todo = todos::list_todos(&mut *transaction, house.id, Some(request.id), today)
        .await?
        .pop();
    transaction.commit().await?;
    todo.ok_or_else(AppError::id_conflict)
}

pub async fn update_todo(
    state: &AppState,
    owner_id: Uuid,
    todo_id: Uuid,
    request: UpdateTodoRequest,
) -> AppResult<Todo> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let header = todos::find_todo_header(&mut *transaction, owner_id, todo_id)
        .await?
        .filter(|header| !header.archived)
        .or_not_found("to-do")?;
    let house = lock_active_house(&mut transaction, owner_id, header.house_id).await?;
    let today = now.in_tz(&house.timezone)?.date().into();
    let fields = TodoFields {
        id: todo_id,
        text: &request.text,
        recurrence: request.recurrence,
        active: request.active,
    };
    todos::update_todo(&mut *transaction, &house, fields, today).await?;
    if request.active {
        recompute_todo_instances(&mut transaction, &house, now).await?;
    } else {
        detach_todo(&mut transaction, &house, todo_id).await?;
    }
    let todo = todos::list_todos(&mut *transaction, house.id, Some(todo_id), today)
        .await?
        .pop();
    transaction.commit().await?;
    todo.or_not_found("to-do")
}

pub async fn archive_todo(state: &AppState, owner_id: Uuid, todo_id: Uuid) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    let header = todos::find_todo_header(&mut *transaction, owner_id, todo_id)
        .await?
        .or_not_found("to-do")?;
    let house = lock_active_house(&mut transaction, owner_id, header.house_id).await?;
    todos::archive_todo(&mut *transaction, &house, todo_id).await?;
    detach_todo(&mut transaction, &house, todo_id).await?;
    Ok(transaction.commit().await?)
}
